// React Native's renderer enforces these rules. Its test renderer and a browser do not.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const TEXT_HOSTS = ['Text', 'TextInput'];
const CSS_ONLY_VALUE = /\d(px|r?em|v[wh]|ch)$|^(calc|var|min|max)\(|^(fixed|sticky|grid|inherit)$/;

function findViolationsIn(node): string[] {
  const styleViolations = Object.entries(StyleSheet.flatten(node.props.style) ?? {})
    .filter(([, value]) => Number.isNaN(value) || CSS_ONLY_VALUE.test(String(value)))
    .map(([property, value]) => `<${node.type}> has the style ${property}: ${value}`);
  const childViolations = (node.children ?? []).flatMap(child => {
    if (typeof child !== 'string') return findViolationsIn(child);
    return TEXT_HOSTS.includes(node.type) ? [] : [`"${child}" is outside a <Text>`];
  });
  return [...styleViolations, ...childViolations];
}

export const findNativeViolations = (): string[] =>
  [screen.toJSON()].flat().flatMap(findViolationsIn);
