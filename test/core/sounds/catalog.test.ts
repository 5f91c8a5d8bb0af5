import { getSound, SOUNDS } from "../../../src/core/sounds/catalog";

describe("SOUNDS", () => {
  test("holds 30 sounds with unique ids", () => {
    const ids = SOUNDS.map((sound) => sound.id);

    expect(ids).toHaveLength(30);
    expect(new Set(ids).size).toBe(30);
  });

  test("is ordered by group", () => {
    const groupSequence = SOUNDS.map((sound) => sound.group).filter(
      (group, index, groups) => group !== groups[index - 1],
    );

    expect(groupSequence).toEqual(["gentle", "melodic", "classic", "urgent"]);
  });

  test("names every file as a valid Android resource", () => {
    const invalidSounds = SOUNDS.filter(
      (sound) => !/^[a-z][a-z0-9_]*$/.test(sound.file),
    );

    expect(invalidSounds).toEqual([]);
  });

  test("starts no file name with a prefix that react-native-sound parses as a URL", () => {
    const invalidSounds = SOUNDS.filter((sound) =>
      /^(asset|file|http)/.test(sound.file),
    );

    expect(invalidSounds).toEqual([]);
  });

  test("keeps every duration under the iOS notification limit", () => {
    const maxDurationSec = Math.max(
      ...SOUNDS.map((sound) => sound.durationSec),
    );

    expect(maxDurationSec).toBeLessThan(30);
  });
});

describe("getSound", () => {
  test("returns the sound with the given id", () => {
    expect(getSound("siren")).toEqual({
      id: "siren",
      nameKey: "sounds.names.siren",
      file: "siren",
      durationSec: 29,
      group: "urgent",
    });
  });

  test.each(["removed_sound", ""])(
    "returns the default sound for the unknown id %p",
    (soundId) => {
      expect(getSound(soundId).id).toBe("morning_bells");
    },
  );

  test("falls back to an entry of the catalog", () => {
    expect(SOUNDS).toContainEqual(getSound("removed_sound"));
  });
});
