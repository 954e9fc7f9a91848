/** The URLs that the system delivers for "Open with". */

function decodeUrl(url: string): string {
  try {
    return decodeURIComponent(url);
  } catch {
    return url;
  }
}

export function isFileUrl(url: string): boolean {
  return /^(file|content):/i.test(url);
}

/** An Android content URL often ends with an ID. Such a URL gives "". */
export function getFileNameFromUrl(url: string): string {
  const lastSegment = decodeUrl(url.split(/[?#]/)[0]).split(/[/:]/).pop() ?? '';
  return /^file:/i.test(url) || /\.\w+$/.test(lastSegment) ? lastSegment : '';
}

/** iOS delivers a copy in the app's inbox. Any other URL is the user's own file, which is never deleted. */
export function isInboxUrl(url: string): boolean {
  return /^file:.*\/Documents\/Inbox\/[^/]+$/.test(decodeUrl(url)) && !decodeUrl(url).includes('/../');
}
