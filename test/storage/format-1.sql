-- A database as release 1.0.0 stores it. Never edit this file.
PRAGMA foreign_keys = OFF;
PRAGMA user_version = 1;
BEGIN TRANSACTION;
CREATE TABLE assets (
      id TEXT PRIMARY KEY,
      file_uri TEXT NOT NULL,
      data TEXT NOT NULL
    );
INSERT INTO "assets" VALUES('vau15bc206p4jpq5','assets/vau15bc206p4jpq5','{"source":"file","durationSec":10,"channels":1,"sampleRate":44100,"originalName":"Take.wav","overviewPeaks":[0.2,0.8,0.5,0.1]}');
CREATE TABLE clips (
      project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
      id TEXT NOT NULL,
      track_id TEXT NOT NULL,
      position INTEGER NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (project_id, id)
    );
INSERT INTO "clips" VALUES('song','rf71gunkj7lfalum','t65yg59lx2sodx1b',0,'{"assetId":"vau15bc206p4jpq5","startSec":0,"inSec":0,"outSec":4,"gainDb":0,"fadeInSec":0,"fadeOutSec":0,"mute":false,"interferenceFilterEnabled":true,"humFilterEnabled":false,"effects":[{"type":"reverb","params":{"size":0.6},"wet":0.25,"enabled":true}],"chordCorrections":[]}');
INSERT INTO "clips" VALUES('song','second','t65yg59lx2sodx1b',1,'{"assetId":"vau15bc206p4jpq5","startSec":4,"inSec":4,"outSec":10,"gainDb":0,"fadeInSec":0,"fadeOutSec":0,"mute":false,"interferenceFilterEnabled":true,"humFilterEnabled":false,"effects":[{"type":"reverb","params":{"size":0.6},"wet":0.25,"enabled":true}],"chordCorrections":[]}');
CREATE TABLE feedback_messages (
      id TEXT PRIMARY KEY,
      created_at INTEGER NOT NULL,
      text TEXT NOT NULL,
      log TEXT
    );
CREATE TABLE history_entries (
      project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
      seq INTEGER NOT NULL,
      label TEXT NOT NULL,
      patch TEXT NOT NULL,
      inverse TEXT NOT NULL,
      PRIMARY KEY (project_id, seq)
    );
INSERT INTO "history_entries" VALUES('song',1,'notes.pitch','[{"op":"replace","path":["tracks",0,"clips",0,"noteMap","notes"],"value":[{"id":"n0","startSec":1,"lengthSec":0.5,"leadInSec":0,"tailSec":0,"detectedMidi":60,"octaveCorrection":0,"isUnpitched":false,"pitchOffsetCents":100,"timeOffsetSec":0,"lengthScale":1,"vibratoPct":100,"driftPct":100,"formantCents":0,"volumeDb":0,"sibilantDb":0,"transitionSpeedPct":100,"isMuted":false,"isTunedManually":false}]}]','[{"op":"replace","path":["tracks",0,"clips",0,"noteMap","notes"],"value":null}]');
INSERT INTO "history_entries" VALUES('song',2,'effect.add','[{"op":"add","path":["tracks",0,"clips",0,"effects",0],"value":{"type":"reverb","params":{"size":0.6},"wet":0.25,"enabled":true}}]','[{"op":"remove","path":["tracks",0,"clips",0,"effects",0]}]');
INSERT INTO "history_entries" VALUES('song',3,'clip.split','[{"op":"replace","path":["tracks",0,"clips",0,"outSec"],"value":4},{"op":"add","path":["tracks",0,"clips",1],"value":{"id":"second","assetId":"vau15bc206p4jpq5","startSec":4,"inSec":4,"outSec":10,"gainDb":0,"fadeInSec":0,"fadeOutSec":0,"mute":false,"interferenceFilterEnabled":true,"humFilterEnabled":false,"effects":[{"type":"reverb","params":{"size":0.6},"wet":0.25,"enabled":true}],"noteMap":{"polyphonic":false,"notes":[{"id":"n0","startSec":1,"lengthSec":0.5,"leadInSec":0,"tailSec":0,"detectedMidi":60,"octaveCorrection":0,"isUnpitched":false,"pitchOffsetCents":100,"timeOffsetSec":0,"lengthScale":1,"vibratoPct":100,"driftPct":100,"formantCents":0,"volumeDb":0,"sibilantDb":0,"transitionSpeedPct":100,"isMuted":false,"isTunedManually":false}],"silencesGaps":false},"chordCorrections":[]}}]','[{"op":"replace","path":["tracks",0,"clips",0,"outSec"],"value":10},{"op":"remove","path":["tracks",0,"clips",1]}]');
INSERT INTO "history_entries" VALUES('song',4,'context.change','[{"op":"replace","path":["contextOverrides"],"value":{"key":{"tonic":9,"scale":"minor"}}}]','[{"op":"replace","path":["contextOverrides"],"value":{}}]');
INSERT INTO "history_entries" VALUES('song',5,'track.add','[{"op":"add","path":["tracks",1],"value":{"id":"dcu03nz4zvzwxx62","kind":"audio","volumeDb":0,"pan":0,"mute":false,"solo":false,"clips":[],"colorIndex":1,"name":"Harmony"}}]','[{"op":"remove","path":["tracks",1]}]');
INSERT INTO "history_entries" VALUES('song',6,'mix.tempo','[{"op":"replace","path":["globalFx","tempoPct"],"value":150}]','[{"op":"replace","path":["globalFx","tempoPct"],"value":100}]');
CREATE TABLE jobs (
      project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
      kind TEXT NOT NULL,
      status TEXT NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (project_id, kind)
    );
CREATE TABLE note_maps (
      project_id TEXT NOT NULL,
      clip_id TEXT NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (project_id, clip_id),
      FOREIGN KEY (project_id, clip_id) REFERENCES clips ON DELETE CASCADE
    );
INSERT INTO "note_maps" VALUES('song','rf71gunkj7lfalum','{"polyphonic":false,"notes":[{"id":"n0","startSec":1,"lengthSec":0.5,"leadInSec":0,"tailSec":0,"detectedMidi":60,"octaveCorrection":0,"isUnpitched":false,"pitchOffsetCents":100,"timeOffsetSec":0,"lengthScale":1,"vibratoPct":100,"driftPct":100,"formantCents":0,"volumeDb":0,"sibilantDb":0,"transitionSpeedPct":100,"isMuted":false,"isTunedManually":false}],"silencesGaps":false}');
INSERT INTO "note_maps" VALUES('song','second','{"polyphonic":false,"notes":[{"id":"n0","startSec":1,"lengthSec":0.5,"leadInSec":0,"tailSec":0,"detectedMidi":60,"octaveCorrection":0,"isUnpitched":false,"pitchOffsetCents":100,"timeOffsetSec":0,"lengthScale":1,"vibratoPct":100,"driftPct":100,"formantCents":0,"volumeDb":0,"sibilantDb":0,"transitionSpeedPct":100,"isMuted":false,"isTunedManually":false}],"silencesGaps":false}');
CREATE TABLE project_assets (
      project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
      asset_id TEXT NOT NULL REFERENCES assets,
      PRIMARY KEY (project_id, asset_id)
    );
INSERT INTO "project_assets" VALUES('song','vau15bc206p4jpq5');
CREATE TABLE projects (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL,
      updated_at INTEGER NOT NULL,
      is_draft INTEGER NOT NULL,
      is_unreadable INTEGER NOT NULL DEFAULT 0,
      applied_seq INTEGER NOT NULL,
      thumbnail TEXT NOT NULL,
      data TEXT NOT NULL
    );
INSERT INTO "projects" VALUES('song','Canción ''uno''',1799561243683,1,0,5,'{"durationSec":10,"trackCount":2,"colorIndex":0,"peaks":[0.2,0.2,0.2,0.2,0.2,0.2,0.2,0.2,0.2,0.2,0.2,0.2,0.2,0.2,0.2,0.2,0.8,0.8,0.8,0.8,0.8,0.8,0.8,0.8,0.8,0.8,0.8,0.8,0.8,0.8,0.8,0.8,0.5,0.5,0.5,0.5,0.5,0.5,0.5,0.5,0.5,0.5,0.5,0.5,0.5,0.5,0.5,0.5,0.1,0.1,0.1,0.1,0.1,0.1,0.1,0.1,0.1,0.1,0.1,0.1,0.1,0.1,0.1,0.1],"bars":[]}','{"defaultTitle":null,"createdAt":1799561243667,"sampleRate":44100,"mode":"splice","loopRange":null,"isLoopEnabled":false,"detectedContext":{},"globalFx":{"chorus":{"enabled":false,"rate":0.8,"depth":0.4,"mix":0.35},"reverb":{"enabled":false,"size":0.55,"mix":0.2},"tempoPct":100},"contextOverrides":{"key":{"tonic":9,"scale":"minor"}}}');
CREATE TABLE tracks (
      project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
      id TEXT NOT NULL,
      position INTEGER NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (project_id, id)
    );
INSERT INTO "tracks" VALUES('song','t65yg59lx2sodx1b',0,'{"kind":"audio","volumeDb":0,"pan":0,"mute":false,"solo":false,"name":"Track 1","colorIndex":0}');
INSERT INTO "tracks" VALUES('song','dcu03nz4zvzwxx62',1,'{"kind":"audio","volumeDb":0,"pan":0,"mute":false,"solo":false,"colorIndex":1,"name":"Harmony"}');
CREATE INDEX project_assets_by_asset ON project_assets (asset_id);
COMMIT;
