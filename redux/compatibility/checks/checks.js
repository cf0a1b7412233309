import { checkCase } from './checkCase';
import { checkCooler } from './checkCooler';
import { checkMemory } from './checkMemory';
import { checkPsu } from './checkPsu';
import { checkSocket } from './checkSocket';

/** The five checks in display order. `inputSlots` lists every slot that `runCheck` reads. */
export const CHECKS = {
  socket: { runCheck: checkSocket, inputSlots: ['cpu', 'motherboard'] },
  memory: { runCheck: checkMemory, inputSlots: ['cpu', 'motherboard', 'memory'] },
  psu: { runCheck: checkPsu, inputSlots: ['cpu', 'memory', 'gpu', 'storage', 'psu'] },
  cooler: { runCheck: checkCooler, inputSlots: ['cpu', 'cooler'] },
  case: { runCheck: checkCase, inputSlots: ['motherboard', 'gpu', 'case'] },
};
