export async function readBlob(objectUrl: string): Promise<Blob> {
  const response = await fetch(objectUrl);
  return response.blob();
}
