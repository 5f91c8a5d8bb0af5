import { createHash } from "node:crypto";

import type { PbxObject, PbxProject, PbxReference } from "xcode";

const APP_GROUP_NAME = "Sunsquat";

export interface ResourceGroup {
  /** A variant group is one resource, whose files are its translations. */
  isa: "PBXGroup" | "PBXVariantGroup";
  name: string;
  fileType: string;
  /** `path` is relative to the ios directory. */
  files: { name: string; path: string }[];
}

/** The `xcode` package writes values verbatim. */
export function quoteValue(value: string): string {
  return /^[\w./]+$/.test(value) ? value : JSON.stringify(value);
}

/** Derives the id from `key`, so that a repeated run produces the same project. */
function createId(key: string): string {
  return createHash("sha1")
    .update(key)
    .digest("hex")
    .slice(0, 24)
    .toUpperCase();
}

function getBuildFileId(resourceId: string): string {
  return createId(`build/${resourceId}`);
}

function addObject(
  project: PbxProject,
  id: string,
  comment: string,
  object: PbxObject,
): PbxReference {
  const section = (project.hash.project.objects[object.isa] ??= {});
  section[id] = object;
  section[`${id}_comment`] = comment;
  return { value: id, comment };
}

/** Removes the object, its descendants and their build files, and returns their ids. */
function removeResource(project: PbxProject, resourceId: string): string[] {
  const ids = [resourceId, getBuildFileId(resourceId)];
  const children: PbxReference[] = [];
  for (const section of Object.values(project.hash.project.objects)) {
    const object = section[resourceId];
    if (typeof object === "object") {
      children.push(...(object.children ?? []));
    }
    for (const id of ids) {
      delete section[id];
      delete section[`${id}_comment`];
    }
  }
  return [
    ...ids,
    ...children.flatMap((child) => removeResource(project, child.value)),
  ];
}

/** Adds `group` to the app target, replacing what an earlier call added under its name. */
export function setResourceGroup(
  project: PbxProject,
  group: ResourceGroup,
): void {
  const groupId = createId(group.name);
  const removedIds = removeResource(project, groupId);
  const isKept = ({ value }: PbxReference): boolean =>
    !removedIds.includes(value);

  const fileReferences = group.files.map(({ name, path }) =>
    addObject(project, createId(path), name, {
      isa: "PBXFileReference",
      lastKnownFileType: group.fileType,
      name: quoteValue(name),
      path: quoteValue(path),
      sourceTree: quoteValue("<group>"),
    }),
  );
  const groupReference = addObject(project, groupId, group.name, {
    isa: group.isa,
    children: fileReferences,
    name: quoteValue(group.name),
    sourceTree: quoteValue("<group>"),
  });
  const resources =
    group.isa === "PBXVariantGroup" ? [groupReference] : fileReferences;
  const buildFiles = resources.map(({ value, comment }) =>
    addObject(project, getBuildFileId(value), `${comment} in Resources`, {
      isa: "PBXBuildFile",
      fileRef: value,
      fileRef_comment: comment,
    }),
  );

  const appGroup = project.pbxGroupByName(APP_GROUP_NAME);
  appGroup.children = [...appGroup.children.filter(isKept), groupReference];
  const phase = project.pbxResourcesBuildPhaseObj(
    project.getFirstTarget().uuid,
  );
  phase.files = [...phase.files.filter(isKept), ...buildFiles];
}
