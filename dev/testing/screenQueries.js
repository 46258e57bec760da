import { screen } from '@testing-library/react-native';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

export function getTextContent(node) {
  return typeof node === 'string'
    ? node
    : node.children.map(getTextContent).join('');
}

export function getCountdownText() {
  return getTextContent(screen.getByTestId('task-countdown'));
}

export function listHostAncestors({ parent }) {
  if (!parent) {
    return [];
  }
  const ancestors = listHostAncestors(parent);
  return typeof parent.type === 'string' ? [parent, ...ancestors] : ancestors;
}

/** Joins with spaces the texts of the focused screen and of the top overlay. */
export function getVisibleText() {
  return screen
    .getAllByText(/./)
    .filter(text => listHostAncestors(text)[0].type !== 'Text')
    .map(getTextContent)
    .join(' ');
}

export function getTaskNames() {
  return screen
    .queryAllByLabelText(/^Task \d+ name$/)
    .map(input => input.props.value);
}
