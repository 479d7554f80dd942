export async function photoForm(uri: string): Promise<FormData> {
  const photo = await fetch(uri);
  const form = new FormData();
  form.append('file', await photo.blob(), 'photo.jpg');
  return form;
}
