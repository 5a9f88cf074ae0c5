/** Adds a local file to an upload. React Native reads it itself, so it never enters JavaScript. */
export async function appendFile(
  form: FormData,
  name: string,
  uri: string,
  fileName = name,
): Promise<void> {
  form.append(name, { uri, name: fileName, type: 'application/octet-stream' } as unknown as Blob);
}
