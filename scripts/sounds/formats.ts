import path from "node:path";

export interface OutputFormat {
  extension: string;
  outputDirectory: string;
  encoderArguments: readonly string[];
  decoder: string;
}

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

const ANDROID_FORMAT: OutputFormat = {
  extension: "ogg",
  outputDirectory: path.join(PROJECT_DIRECTORY, "android/app/src/main/res/raw"),
  // ffmpeg decodes a single-page file to the wrong length, so pages last 0.1 s.
  encoderArguments: [
    "-c:a",
    "libvorbis",
    "-q:a",
    "7",
    "-page_duration",
    "100000",
  ],
  decoder: "libvorbis",
};

const IOS_FORMAT: OutputFormat = {
  extension: "caf",
  outputDirectory: path.join(PROJECT_DIRECTORY, "ios/Sunsquat/Sounds"),
  encoderArguments: ["-c:a", "adpcm_ima_qt"],
  decoder: "adpcm_ima_qt",
};

export const OUTPUT_FORMATS = [ANDROID_FORMAT, IOS_FORMAT];

export function getOutputPath(baseName: string, format: OutputFormat): string {
  return path.join(format.outputDirectory, `${baseName}.${format.extension}`);
}
