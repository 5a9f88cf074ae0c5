export async function appendFile(form: FormData, name: string, uri: string): Promise<void> {
  form.append(name, await (await fetch(uri)).blob(), name);
}
