const STYLES = {
  banner: `position: fixed; z-index: 10000; top: calc(env(safe-area-inset-top) + 8px); left: 8px;
    right: 8px; display: flex; border-radius: 20px; background: #30343a; color: #fff;
    box-shadow: 0 6px 24px rgb(0 0 0 / 45%); font: 15px/20px system-ui, sans-serif`,
  button: 'padding: 12px 16px; border: 0; background: none; color: inherit; font: inherit',
  content: 'flex: 1; display: grid; text-align: left; cursor: pointer',
  appName: 'color: #fc0; font-size: 12px',
};

function createElement(tagName, { style = '', ...properties }, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.style.cssText = style;
  element.append(...children);
  return element;
}

function createBanner({ id, title, body }, notifications) {
  const content = createElement(
    'button',
    { style: `${STYLES.button}; ${STYLES.content}`, onclick: () => notifications.press(id) },
    createElement('span', { style: STYLES.appName }, 'Stagehop'),
    createElement('strong', {}, title),
    createElement('span', {}, body),
  );
  const dismissButton = createElement(
    'button',
    {
      style: STYLES.button,
      ariaLabel: 'Dismiss notification',
      onclick: () => notifications.dismiss(id),
    },
    '×',
  );
  return createElement('div', { style: STYLES.banner, role: 'alert' }, content, dismissButton);
}

/** Stands in for the system's banner: shows the latest notification until it is tapped or dismissed. */
export function showDueNotifications(notifications) {
  const container = document.body.appendChild(document.createElement('div'));

  notifications.subscribeToDisplayed(() => {
    const latest = notifications.getDisplayed().slice(-1);
    container.replaceChildren(...latest.map(item => createBanner(item, notifications)));
  });
}
