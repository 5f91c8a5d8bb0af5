import Sound from "react-native-sound";

import { createSoundPlayer } from "../../../../src/core/platform/adapters/soundPlayer";

jest.mock("react-native-sound", () =>
  Object.assign(
    jest.fn(() => ({
      getCurrentTime: jest.fn((callback) => callback(1, true)),
      getSystemVolume: jest.fn(),
      play: jest.fn().mockReturnThis(),
      release: jest.fn().mockReturnThis(),
      setNumberOfLoops: jest.fn().mockReturnThis(),
      stop: jest.fn().mockReturnThis(),
    })),
    { MAIN_BUNDLE: "/bundle", setCategory: jest.fn() },
  ),
);

const library = jest.mocked(Sound);

/** Calls the load callback of the sound at `index`, in order of construction. */
async function finishLoad(
  index: number,
  error: object | null = null,
): Promise<jest.Mocked<Sound>> {
  library.mock.calls[index]?.[2]?.(error, {});
  await new Promise<void>((resolve) => setImmediate(resolve));
  return library.mock.results[index]?.value;
}

afterEach(() => {
  jest.clearAllMocks();
});

test.each([
  ["android", "Alarm", true],
  ["ios", "Playback", false],
] as const)(
  "uses on %s the %s category",
  (platform, category, mixWithOthers) => {
    createSoundPlayer(platform);

    expect(library.setCategory).toHaveBeenCalledWith(category, mixWithOthers);
  },
);

test.each([
  ["android", "siren.ogg"],
  ["ios", "siren.caf"],
] as const)("loads on %s the bundled file %s", (platform, fileName) => {
  createSoundPlayer(platform).play("siren");

  expect(library).toHaveBeenCalledWith(
    fileName,
    "/bundle",
    expect.any(Function),
  );
});

test("loops a sound once it has loaded", async () => {
  const playback = createSoundPlayer("android").play("siren");

  const sound = await finishLoad(0);

  await expect(playback).resolves.toBeUndefined();
  expect(sound.setNumberOfLoops).toHaveBeenCalledWith(-1);
  expect(sound.play).toHaveBeenCalledTimes(1);
});

test("rejects when the file fails to load", async () => {
  const playback = createSoundPlayer("android").play("siren");

  finishLoad(0, { code: -1 });

  await expect(playback).rejects.toThrow(
    'Failed to load siren.ogg: {"code":-1}',
  );
});

test("stops and releases the sound", async () => {
  const player = createSoundPlayer("ios");
  player.play("siren");
  const sound = await finishLoad(0);

  player.stop();

  expect(sound.stop).toHaveBeenCalledTimes(1);
  expect(sound.release).toHaveBeenCalledTimes(1);
});

test("releases the current sound when another starts", async () => {
  const player = createSoundPlayer("android");
  player.play("siren");
  const sound = await finishLoad(0);

  player.play("arcade");

  expect(sound.release).toHaveBeenCalledTimes(1);
});

test("resolves a load in progress on stop", async () => {
  const player = createSoundPlayer("android");
  const playback = player.play("siren");

  player.stop();

  await expect(playback).resolves.toBeUndefined();
});

test("discards a superseded sound that loads last", async () => {
  const player = createSoundPlayer("android");
  player.play("siren");
  player.play("arcade");

  const currentSound = await finishLoad(1);
  const supersededSound = await finishLoad(0);

  expect(supersededSound.play).not.toHaveBeenCalled();
  expect(supersededSound.release).toHaveBeenCalledTimes(1);
  expect(currentSound.release).not.toHaveBeenCalled();
});

test("plays a cue once and then releases it", async () => {
  createSoundPlayer("android").playCue("rep");
  const cue = await finishLoad(0);

  cue.play.mock.lastCall?.[0]?.(true);

  expect(library.mock.lastCall?.[0]).toBe("cue_rep.ogg");
  expect(cue.setNumberOfLoops).not.toHaveBeenCalled();
  expect(cue.release).toHaveBeenCalledTimes(1);
});

test("lets a cue continue after stop", async () => {
  const player = createSoundPlayer("android");
  player.playCue("finish");
  const cue = await finishLoad(0);

  player.stop();

  expect(cue.stop).not.toHaveBeenCalled();
});

test("ignores a cue that fails to load", async () => {
  createSoundPlayer("android").playCue("warning");

  const cue = await finishLoad(0, { code: -1 });

  expect(cue.play).not.toHaveBeenCalled();
});

test("restarts a sound that the system paused", async () => {
  const player = createSoundPlayer("ios");
  player.play("siren");
  const sound = await finishLoad(0);
  sound.getCurrentTime.mockImplementation((callback) => callback(1, false));

  const isAudible = await player.ensureAudible();

  expect(isAudible).toBe(false);
  expect(sound.play).toHaveBeenCalledTimes(2);
});

test.each([
  ["ios", 0, false],
  ["ios", 0.5, true],
  ["android", 0, true],
] as const)(
  "on %s at media volume %d reports audibility %s",
  async (platform, volume, expected) => {
    const player = createSoundPlayer(platform);
    player.play("siren");
    const sound = await finishLoad(0);
    sound.getSystemVolume.mockImplementation((callback) => {
      callback(volume);
      return sound;
    });

    expect(await player.ensureAudible()).toBe(expected);
  },
);
