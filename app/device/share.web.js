export async function shareText(text) {
  try {
    await navigator.share({ text });
  } catch (error) {
    if (error.name !== "AbortError") throw error;
  }
}
