// A multipart form with one file.
export function withFileForm<Result>(
  name: string,
  bytes: Uint8Array,
  send: (form: FormData) => Promise<Result>,
): Promise<Result> {
  const form = new FormData();
  form.append('file', new Blob([bytes as Uint8Array<ArrayBuffer>]), name);
  return send(form);
}
