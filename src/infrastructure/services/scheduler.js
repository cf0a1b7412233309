// Half of a 60 Hz frame, which leaves the other half to rendering and touch handling.
const TIME_SLICE_MS = 8;

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Maps `elements` in order, and yields to the event loop whenever TIME_SLICE_MS have passed. */
async function mapInTimeSlices(elements, mapElement) {
  const results = [];
  let deadlineMs = performance.now() + TIME_SLICE_MS;
  for (const element of elements) {
    if (performance.now() > deadlineMs) {
      await yieldToEventLoop();
      deadlineMs = performance.now() + TIME_SLICE_MS;
    }
    results.push(mapElement(element));
  }
  return results;
}

export const scheduler = { mapInTimeSlices, yieldToEventLoop };
