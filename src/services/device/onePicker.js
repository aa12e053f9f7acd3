let showing = false;

/** Shows a system picker. While one is up, a second call (a double tap) gives null at once. */
export async function showOnePicker(show) {
  if (showing) return null;
  showing = true;
  try {
    return await show();
  } finally {
    showing = false;
  }
}
