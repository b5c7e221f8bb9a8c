import type { FileErrorCode } from '../services/FileError';
import type { Settings } from '../settings/model';
import type { DirectoryListing, FileNode, Folder } from './model';

export interface RootRow {
  type: 'root';
  key: string;
  folder: Folder;
  isAccessLost: boolean;
  /** Null until the root has been listed successfully. */
  itemCount: number | null;
}

export interface EntryRow {
  type: 'entry';
  key: string;
  depth: number;
  node: FileNode;
  isExpanded: boolean;
}

/** Stands in for the children of an expanded directory that has none to show. */
export interface StatusRow {
  type: 'status';
  key: string;
  depth: number;
  directoryUri: string;
  status: 'loading' | 'empty' | FileErrorCode;
}

export type TreeRow = RootRow | EntryRow | StatusRow;

export function isAccessLost(
  rootListing: DirectoryListing | undefined,
): boolean {
  const errorCode = rootListing?.errorCode ?? null;
  return errorCode !== null && errorCode !== 'timeout';
}

/** Directories keep their name order, because an edit inside one does not reliably change its time. */
function sortNodes(
  nodes: FileNode[],
  sortOrder: Settings['sortOrder'],
): FileNode[] {
  const directories = nodes.filter(node => node.kind === 'folder');
  const files = nodes.filter(node => node.kind === 'file');
  if (sortOrder === 'modifiedAt') {
    files.sort(
      (first, second) => (second.modifiedAt ?? 0) - (first.modifiedAt ?? 0),
    );
  }
  return [...directories, ...files];
}

/** Flattens the roots and their expanded directories into list rows. */
export function buildTreeRows(
  folders: Folder[],
  listings: Record<string, DirectoryListing>,
  expandedUris: string[],
  sortOrder: Settings['sortOrder'],
): TreeRow[] {
  const expandedSet = new Set(expandedUris);
  const rows: TreeRow[] = [];

  function appendChildren(directoryUri: string, depth: number): void {
    const listing = listings[directoryUri];
    if (!listing || listing.nodes.length === 0) {
      const status = listing ? (listing.errorCode ?? 'empty') : 'loading';
      rows.push({
        type: 'status',
        key: `${directoryUri}/`,
        depth,
        directoryUri,
        status,
      });
      return;
    }
    for (const node of sortNodes(listing.nodes, sortOrder)) {
      const isExpanded = node.kind === 'folder' && expandedSet.has(node.uri);
      rows.push({ type: 'entry', key: node.uri, depth, node, isExpanded });
      if (isExpanded) {
        appendChildren(node.uri, depth + 1);
      }
    }
  }

  for (const folder of folders) {
    const listing = listings[folder.id];
    rows.push({
      type: 'root',
      key: folder.id,
      folder,
      isAccessLost: isAccessLost(listing),
      itemCount: listing?.errorCode === null ? listing.nodes.length : null,
    });
    if (folder.expanded && !isAccessLost(listing)) {
      appendChildren(folder.id, 0);
    }
  }
  return rows;
}
