export const qibla = {
  turnLeft: 'Turn {{degrees}}° left',
  turnRight: 'Turn {{degrees}}° right',
  aligned: 'Facing the Qibla',
  waiting: 'Finding north…',
  bearing: 'Qibla is {{degrees}}° from north',
  distance: '{{location}} · {{distance}} km to the Kaaba',
  cardinalPoints: { north: 'N', east: 'E', south: 'S', west: 'W' },
  lowAccuracy: {
    title: 'Compass accuracy is low',
    description: 'Move the phone in a figure of eight, away from metal and magnets.',
  },
  noCompass: {
    title: 'Compass not available on this device',
    description: 'Point the top of the phone north, and the arrow shows the Qibla.',
  },
  nearKaaba: {
    title: 'You are close to the Kaaba',
    description: 'Here the direction changes from street to street. Follow the nearest mosque.',
  },
};
