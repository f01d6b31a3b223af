import common from './common.json';
import editor from './editor.json';
import effects from './effects.json';
import exportTexts from './export.json';
import importTexts from './import.json';
import library from './library.json';
import music from './music.json';
import notes from './notes.json';
import panels from './panels.json';
import recording from './recording.json';
import ringtone from './ringtone.json';
import separation from './separation.json';
import settings from './settings.json';
import wifi from './wifi.json';

export const es = {
  common,
  editor,
  effects,
  export: exportTexts,
  import: importTexts,
  library,
  music,
  notes,
  panels,
  recording,
  ringtone,
  separation,
  settings,
  wifi,
};
