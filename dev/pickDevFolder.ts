import type { FolderGrant } from '../src/services/FolderStore';
import { devClient } from './devClient';
import './pickDevFolder.css';

function createButton(label: string, value: string): HTMLButtonElement {
  return Object.assign(document.createElement('button'), {
    textContent: label,
    value,
  });
}

/** Stands in for the system picker, with one button per subdirectory of the dev root. */
export async function pickDevFolder(): Promise<FolderGrant | null> {
  const grants = await devClient.listPickableFolders();

  const form = Object.assign(document.createElement('form'), {
    method: 'dialog',
  });
  form.append(
    Object.assign(document.createElement('h2'), {
      textContent: 'Choose a folder',
    }),
    ...grants.map(grant => createButton(grant.displayName, grant.accessGrant)),
    createButton('Cancel', ''),
  );
  const dialog = Object.assign(document.createElement('dialog'), {
    className: 'folder-picker',
    ariaLabel: 'Choose a folder',
  });
  dialog.append(form);
  document.body.append(dialog);

  dialog.showModal();
  await new Promise(resolve => dialog.addEventListener('close', resolve));
  dialog.remove();
  return grants.find(grant => grant.accessGrant === dialog.returnValue) ?? null;
}
