/** The part of the untyped `xcode` package that this project uses. */
declare module "xcode" {
  export interface PbxReference {
    value: string;
    comment: string;
  }

  export interface PbxObject {
    isa: string;
    name?: string;
    path?: string;
    children?: PbxReference[];
    fileRef?: string;
    [attribute: string]: unknown;
  }

  /** Maps `<id>` to an object, and `<id>_comment` to its comment. */
  export type PbxSection = Record<string, PbxObject | string>;

  export interface PbxProject {
    /** `objects` maps an `isa` to its section. */
    hash: { project: { objects: Record<string, PbxSection> } };
    parseSync(): PbxProject;
    writeSync(options: { omitEmptyValues: boolean }): string;
    addKnownRegion(region: string): void;
    getFirstTarget(): { uuid: string };
    pbxGroupByName(name: string): { children: PbxReference[] };
    pbxResourcesBuildPhaseObj(targetId: string): { files: PbxReference[] };
  }

  export function project(filePath: string): PbxProject;
}
