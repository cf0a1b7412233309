import { BackupError, MAX_BACKUP_SIZE_MB, parseBackup } from './backupFile';
import { getCatalogPart } from '../builds/currentPart';
import { MAX_BUILD_COUNT } from '../builds/limits';
import { getProductKey } from '../builds/lineIdentity';
import { resolveItems, resolveOtherItems } from '../builds/resolveItems';
import { selectSavedBuilds } from '../builds/selectors';
import { parseBuild } from '../builds/storedBuild';
import { selectPartsById } from '../catalog/selectors';

const BYTES_PER_MB = 1_000_000;
const NO_REMOVED_IDS = new Set();

async function readFileText(file) {
  if (file.sizeBytes > MAX_BACKUP_SIZE_MB * BYTES_PER_MB) {
    throw new BackupError('tooLarge', { maxSizeMb: MAX_BACKUP_SIZE_MB });
  }
  try {
    return await file.readText();
  } catch {
    throw new BackupError('readFailed');
  }
}

function replaceLinks(part, catalogPart) {
  return part === catalogPart
    ? part
    : { ...part, amazonUrl: catalogPart?.amazonUrl ?? null, rakutenUrl: catalogPart?.rakutenUrl ?? null };
}

// Anyone can write a backup file, so only the catalog may put an address behind a retailer's button.
function omitFileLinks(item, partsById) {
  return item.customPart
    ? { ...item, customPart: replaceLinks(item.customPart) }
    : { ...item, cachedPart: replaceLinks(item.cachedPart, getCatalogPart(item, partsById)) };
}

function parseBackupBuild({ record, index, formatVersion }, partsById) {
  const build = parseBuild(record, formatVersion, partsById);
  if (!build) {
    throw new BackupError('invalidBuild', { buildNumber: index + 1 });
  }
  return { ...build, items: build.items.map((item) => omitFileLinks(item, partsById)) };
}

/** Equal for builds with the same name and the same choices, whatever their ids, dates and reference prices. */
function getBuildSignature({ name, items, otherItems }, partsById) {
  const lines = [...resolveItems(items, partsById, NO_REMOVED_IDS), ...resolveOtherItems(otherItems)];
  const choices = lines.map((line) => [
    getProductKey(line),
    line.part ? line.priceOverrideJpy : line.priceJpy,
    line.ownedQuantity,
    line.purchases,
    line.shopNote,
  ]);
  return JSON.stringify([name, choices]);
}

/**
 * Reads a picked backup `file` and changes nothing. Resolves to `{ newBuilds, skippedCount }`, where the skipped
 * builds match saved ones. Rejects with a BackupError.
 */
export function planRestore(file) {
  return async (dispatch, getState, { scheduler }) => {
    const { builds: records, formatVersion } = parseBackup(await readFileText(file));
    // Parsing the file is the one step that cannot be split.
    await scheduler.yieldToEventLoop();
    const savedBuilds = selectSavedBuilds(getState());
    const partsById = selectPartsById(getState());

    const savedSignatures = new Set(
      await scheduler.mapInTimeSlices(savedBuilds, (build) => getBuildSignature(build, partsById)),
    );
    const candidates = await scheduler.mapInTimeSlices([...records.entries()], ([index, record]) => {
      const build = parseBackupBuild({ record, index, formatVersion }, partsById);
      return savedSignatures.has(getBuildSignature(build, partsById)) ? null : build;
    });
    const newBuilds = candidates.filter(Boolean);

    const excessCount = savedBuilds.length + newBuilds.length - MAX_BUILD_COUNT;
    if (excessCount > 0) {
      throw new BackupError('limitExceeded', { excessCount, maxBuildCount: MAX_BUILD_COUNT });
    }
    return { newBuilds, skippedCount: records.length - newBuilds.length };
  };
}
