import builds from './builds.json';
import checks from './checks.json';
import common from './common.json';
import compare from './compare.json';
import compatibility from './compatibility.json';
import customPart from './customPart.json';
import editor from './editor.json';
import parts from './parts.json';
import pasteList from './pasteList.json';
import settings from './settings.json';
import share from './share.json';
import shopping from './shopping.json';
import specs from './specs.json';
import suggestions from './suggestions.json';

export const en = {
  builds,
  checks,
  common,
  compare,
  compatibility,
  customPart,
  editor,
  parts,
  pasteList,
  settings,
  share,
  shopping,
  specs,
  suggestions,
};
