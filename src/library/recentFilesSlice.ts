import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { applyRename, isWithinUri } from '../utils/uri';
import { entryDeleted, entryRenamed, folderRemoved } from './librarySlice';

const MAX_RECENT_FILE_COUNT = 10;

export const recentFileSchema = z.object({
  uri: z.string(),
  openedAt: z.number(),
});

type RecentFile = z.infer<typeof recentFileSchema>;

function removeFilesWithin(
  files: RecentFile[],
  removedUri: string,
): RecentFile[] {
  return files.filter(({ uri }) => !isWithinUri(uri, removedUri));
}

/** The most recently opened file comes first. */
export const recentFilesSlice = createSlice({
  name: 'recentFiles',
  initialState: [] as RecentFile[],
  reducers: {
    recentFileAdded: (files, { payload }: PayloadAction<RecentFile>) =>
      [payload, ...removeFilesWithin(files, payload.uri)].slice(
        0,
        MAX_RECENT_FILE_COUNT,
      ),
    recentFileRemoved: (files, { payload }: PayloadAction<string>) =>
      removeFilesWithin(files, payload),
  },
  extraReducers: builder => {
    builder.addCase(entryRenamed, (files, { payload }) =>
      files.map(file => ({ ...file, uri: applyRename(file.uri, payload) })),
    );
    builder.addCase(entryDeleted, (files, { payload }) =>
      removeFilesWithin(files, payload),
    );
    builder.addCase(folderRemoved, (files, { payload }) =>
      removeFilesWithin(files, payload.id),
    );
  },
});

export const { recentFileAdded, recentFileRemoved } = recentFilesSlice.actions;
