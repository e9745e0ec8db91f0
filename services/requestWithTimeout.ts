/**
 * Runs request, and aborts its signal when it fails or timeoutMs elapses. The timeout rejects by itself, because
 * expo/fetch leaves the read of a body pending after an abort or a lost connection.
 */
export async function requestWithTimeout<Value>(
  timeoutMs: number,
  request: (signal: AbortSignal) => Promise<Value>,
): Promise<Value> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error(`timeoutMs ${timeoutMs} elapsed`)), timeoutMs);
  });
  try {
    return await Promise.race([request(controller.signal), timeout]);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
