/** The browser's own location, answering as the phone's does. */
export async function locate({ mayAsk, maxAgeMs }) {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  if (state === "prompt" && !mayAsk) return { problem: "unasked" };
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ coords }),
      (error) =>
        resolve({ problem: error.code === error.PERMISSION_DENIED ? "denied" : "notFound" }),
      { maximumAge: maxAgeMs },
    ),
  );
}
