// A database's user_version is the number of these that it has run. Never edit a released one.
export const MIGRATIONS = [
  `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sourceName TEXT NOT NULL,
    sourceUri TEXT,
    sourceWidth INTEGER NOT NULL,
    sourceHeight INTEGER NOT NULL,
    sourceHash TEXT NOT NULL,
    thumbnailUri TEXT,
    favorite INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    gridId TEXT NOT NULL,
    fps INTEGER NOT NULL,
    previewBg TEXT NOT NULL,
    frameCount INTEGER NOT NULL DEFAULT 0,
    includedCount INTEGER NOT NULL DEFAULT 0,
    historyPosition INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE grids (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL UNIQUE REFERENCES projects (id) ON DELETE CASCADE,
    mode TEXT NOT NULL,
    "rows" INTEGER NOT NULL,
    cols INTEGER NOT NULL,
    frameW INTEGER NOT NULL,
    frameH INTEGER NOT NULL,
    marginL INTEGER NOT NULL,
    marginT INTEGER NOT NULL,
    marginR INTEGER NOT NULL,
    marginB INTEGER NOT NULL,
    spacingX INTEGER NOT NULL,
    spacingY INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE frames (
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    "left" INTEGER NOT NULL,
    top INTEGER NOT NULL,
    "right" INTEGER NOT NULL,
    bottom INTEGER NOT NULL,
    included INTEGER NOT NULL,
    edited INTEGER NOT NULL,
    id TEXT GENERATED ALWAYS AS (projectId || ':' || "index") VIRTUAL,
    PRIMARY KEY (projectId, "index")
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE history (
    id INTEGER PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    kind TEXT NOT NULL,
    "before" TEXT NOT NULL,
    "after" TEXT NOT NULL,
    UNIQUE (projectId, seq)
  ) STRICT;

  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    json TEXT NOT NULL
  ) STRICT;
  `,
  // Until this one, a cover's bounds stood only in its name: <hash>-<left>-<top>-<right>-<bottom>.png
  `
  ALTER TABLE projects ADD COLUMN cover TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE projects ADD COLUMN animations TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE projects ADD COLUMN removeBackground INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE projects ADD COLUMN backgroundTolerance INTEGER;
  ALTER TABLE projects ADD COLUMN exportStem TEXT;
  ALTER TABLE projects ADD COLUMN exportFolder TEXT;

  UPDATE projects SET cover = coalesce(
    '[' || replace(rtrim(substr(thumbnailUri, 66), '.png'), '-', ',') || ']',
    json_array(0, 0, sourceWidth, sourceHeight)
  );
  UPDATE projects SET cover = json_object(
    'left', cover ->> 0, 'top', cover ->> 1, 'right', cover ->> 2, 'bottom', cover ->> 3
  );
  `,
];
