export async function appendFile(
  form: FormData,
  name: string,
  uri: string,
  fileName = name,
): Promise<void> {
  form.append(name, await (await fetch(uri)).blob(), fileName);
}
