import type {Unsubscribe} from '../Unsubscribe';

export function declareLanguage(languageTag: string) {
  document.documentElement.lang = languageTag;
}

export function setPageTitle(title: string) {
  document.title = title;
}

export function warnBeforeUnload(): Unsubscribe {
  const listener = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', listener);
  return () => window.removeEventListener('beforeunload', listener);
}
