import { deleteAllFiles } from './file-store';

/** Replaces the page's content with a template of public/index.html. */
function showTemplate(templateId: string): void {
  const template = document.getElementById(templateId) as HTMLTemplateElement;
  document.body.replaceChildren(template.content);
}

async function restartPreview(url: string): Promise<void> {
  if (window.confirm('Erase everything saved in this preview and start again?')) {
    await deleteAllFiles();
    localStorage.clear();
    window.location.assign(url);
  }
}

/** Loads this URL in a phone-sized iframe, which bounds modals and useWindowDimensions. */
export function showPhoneFrame(): void {
  showTemplate('phone-frame');
  document.querySelector('iframe')?.setAttribute('src', window.location.href);
  document.querySelectorAll('a').forEach((link) => {
    link.addEventListener('click', (event) => {
      event.preventDefault();
      void restartPreview(link.href);
    });
  });
}

export function showStartupError(error: Error): void {
  showTemplate('startup-error');
  document.querySelector('pre')?.append(error.message);
}
