/** Adds a local file to an upload. React Native reads it itself, so it never enters JavaScript. */
export async function appendFile(form: FormData, name: string, uri: string): Promise<void> {
  form.append(name, { uri, name, type: 'application/octet-stream' } as unknown as Blob);
}
