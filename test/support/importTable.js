import { readdir } from 'node:fs/promises';

/** Concatenates the array `exportName` of every module in `directoryUrl`. */
export async function importTable(directoryUrl, exportName) {
  const fileNames = await readdir(directoryUrl);
  const modules = await Promise.all(fileNames.map((fileName) => import(new URL(fileName, directoryUrl))));
  return modules.flatMap((module) => module[exportName]);
}
