// Web Push goes through the browser makers' hosted services, so a browser has no such token.

export async function systemPushToken(): Promise<string | null> {
  return null;
}

export function onSystemPushToken(): () => void {
  return () => undefined;
}
