import { isDeepStrictEqual } from 'node:util';

/** Each simulated edit stores a unique id in the first layer's `noiseSeed`. */
const getEditId = wavetable => wavetable.layers[0].noiseSeed;

const getContent = ({ updatedAt, seen, ...content }) => content;

const includesVersion = (version, other) =>
  Object.entries(other.seen).every(([installId, stamp]) => version.seen[installId] >= stamp);

/** True if two installs made the same change independently, which a merge treats as one edit. */
const isConcurrentDuplicate = (a, b) =>
  !includesVersion(a, b) &&
  !includesVersion(b, a) &&
  isDeepStrictEqual(getContent(a), getContent(b));

/** The test oracle: records every user change, and derives the expected state after convergence. */
export function createEditTracker() {
  const expectedVersionByEditId = new Map();
  const overwrittenVersions = [];
  const latestVersionByRecordId = new Map();

  return {
    recordUserChange({ id, before, after }) {
      if (before?.type === 'wavetable') {
        expectedVersionByEditId.delete(getEditId(before));
        overwrittenVersions.push(before);
      }
      if (after.type === 'wavetable' && !after.deleted) {
        expectedVersionByEditId.set(getEditId(after), after);
      }
      const latestStamp = latestVersionByRecordId.get(id)?.updatedAt ?? '';
      if (after.updatedAt > latestStamp || (after.updatedAt === latestStamp && after.deleted)) {
        latestVersionByRecordId.set(id, after);
      }
    },

    /** Returns the versions that are absent from `wavetables` although no user overwrote them. */
    findLostEdits(wavetables) {
      const actualEditIds = new Set(wavetables.map(getEditId));
      return [...expectedVersionByEditId.values()]
        .filter(version => !actualEditIds.has(getEditId(version)))
        .filter(
          version => !overwrittenVersions.some(other => isConcurrentDuplicate(version, other)),
        );
    },

    /** Returns the `liveRecordIds` whose latest user change was a delete. */
    findResurrectedIds: liveRecordIds =>
      liveRecordIds.filter(id => latestVersionByRecordId.get(id)?.deleted),
  };
}
