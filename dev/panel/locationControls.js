import { SAMPLE_POSITIONS } from '../fakes/fakeLocation';

const POSITION_OPTIONS = [
  { value: 'meadow', label: 'On the meadow' },
  { value: 'mainGate', label: 'At Main Gate' },
  { value: 'approximate', label: 'On site, within 150 m' },
  { value: 'offSite', label: 'Outside the festival' },
  { value: 'none', label: 'No fix' },
];

export function createLocationControls({ location }) {
  return [
    {
      label: 'Set the position',
      options: POSITION_OPTIONS,
      run: name => location.setPosition(SAMPLE_POSITIONS[name] ?? null),
    },
    { label: 'Deny location', run: () => location.setIsAllowed(false) },
    { label: 'Allow location', run: () => location.setIsAllowed(true) },
    { label: 'Location services off', run: () => location.setIsEnabled(false) },
    { label: 'Location services on', run: () => location.setIsEnabled(true) },
  ];
}
