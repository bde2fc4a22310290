import pickBy from 'lodash/pickBy';
import { type AppData, INITIAL_DATA } from '../domain/appData';
import type { Profile, RivalState, Settings } from '../domain/schemas';
import { DATA_FIELDS, type DataField, type Manifest } from './format';

type ManifestFields = Partial<Manifest>;

function mergeProfiles(older: Profile | null, newer: Profile | null): Profile | null {
  if (!older || !newer) return newer ?? older;
  return {
    ...older,
    nickname: newer.nickname,
    photoUri: newer.photoUri ?? older.photoUri,
    weightKg: newer.weightKg ?? older.weightKg,
  };
}

function mergeSettings(older: Settings, newer: Settings): Settings {
  const isChosen = (value: unknown, name: string) =>
    value !== INITIAL_DATA.settings[name as keyof Settings];
  return { ...older, ...pickBy(newer, isChosen) };
}

function mergeRivals(older: RivalState, newer: RivalState): RivalState {
  return newer.mode === 'target' || !older.beastBeaten ? newer : older;
}

/** A provisional field adds the trainee's choices to the older value; any other field replaces it. */
function applyManifest(data: AppData, manifest: ManifestFields): AppData {
  function resolveField<Name extends DataField>(
    name: Name,
    mergeValues: (older: AppData[Name], newer: AppData[Name]) => AppData[Name],
  ): AppData[Name] {
    const newer = (manifest as Partial<AppData>)[name];
    if (newer === undefined) return data[name];
    return manifest.provisionalFields?.includes(name) ? mergeValues(data[name], newer) : newer;
  }

  return {
    ...data,
    profile: resolveField('profile', mergeProfiles),
    settings: resolveField('settings', mergeSettings),
    rival: resolveField('rival', mergeRivals),
    achievements: resolveField('achievements', (older, newer) => [...older, ...newer]),
  };
}

/** Everything but the workouts. Each of `manifests` is applied over those before it. */
export function mergeManifests(manifests: readonly ManifestFields[]): AppData {
  return manifests.reduce(applyManifest, INITIAL_DATA);
}

/** The fields that started from defaults, because none of `manifests` has their stored value. */
export function listProvisionalFields(manifests: readonly ManifestFields[]): DataField[] {
  return DATA_FIELDS.filter((name) =>
    manifests.every(
      (manifest) => manifest[name] === undefined || manifest.provisionalFields?.includes(name),
    ),
  );
}
