import { addCase, addCooler, addMotherboard, addPsu } from './addCheapestParts';
import { getSupportingParts, getTierParts } from './eligibleParts';
import { MIN_CPU_SCORE_PERCENT_OF_GPU } from './suggestionRules';
import { getBuildParts } from '../../../../redux/compatibility/buildParts';

function pairWithGpus(platform, gpus) {
  return gpus
    .filter((gpu) => platform.cpu.perfScore * 100 >= gpu.perfScore * MIN_CPU_SCORE_PERCENT_OF_GPU)
    .map((gpu) => ({ ...platform, gpu }));
}

/**
 * Returns the cheapest build of the workload's lowest tier for each pair of `cpus` and `gpus`, once for each memory type
 * that the CPU supports. A pair that cannot be completed is left out.
 */
export function completePairs({ cpus, gpus }, partsByCategory, workload) {
  const supportingParts = getSupportingParts(partsByCategory);
  const { memoryByType, drive } = getTierParts(partsByCategory, workload.tiers[0]);
  const extendBuilds = (builds, addPart) => builds.map((parts) => addPart(parts, supportingParts)).filter(Boolean);

  const bases = cpus
    .flatMap((cpu) =>
      cpu.specs.memoryTypes.map((type) => ({ ...getBuildParts([]), cpu, memory: memoryByType[type], drives: [drive] })),
    )
    .filter(({ memory }) => memory && drive);
  const platforms = [addMotherboard, addCooler].reduce(extendBuilds, bases);
  const pairs = workload.gpu ? platforms.flatMap((platform) => pairWithGpus(platform, gpus)) : platforms;
  return [addPsu, addCase].reduce(extendBuilds, pairs);
}
