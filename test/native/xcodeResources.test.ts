import {
  type ResourceGroup,
  setResourceGroup,
} from "../../scripts/native/xcodeResources";
import { listIosResources, readXcodeProject } from "./projectFiles";

const WRITE_OPTIONS = { omitEmptyValues: true };

function createGroup(...fileNames: string[]): ResourceGroup {
  return {
    isa: "PBXGroup",
    name: "Samples",
    fileType: "file",
    files: fileNames.map((name) => ({ name, path: `Samples/${name}` })),
  };
}

test("adds the group's files to the app target", () => {
  const project = readXcodeProject();

  setResourceGroup(project, createGroup("sample-a.txt"));

  expect(listIosResources(project)).toContain("Samples/sample-a.txt");
});

test("produces the same project when repeated", () => {
  const project = readXcodeProject();
  setResourceGroup(project, createGroup("sample-a.txt"));
  const firstOutput = project.writeSync(WRITE_OPTIONS);

  setResourceGroup(project, createGroup("sample-a.txt"));

  expect(project.writeSync(WRITE_OPTIONS)).toBe(firstOutput);
});

test("removes a file that left the group", () => {
  const project = readXcodeProject();
  setResourceGroup(project, createGroup("sample-a.txt", "sample-b.txt"));

  setResourceGroup(project, createGroup("sample-a.txt"));

  expect(project.writeSync(WRITE_OPTIONS)).not.toContain("sample-b.txt");
});
