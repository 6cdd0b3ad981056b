module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // Tests choose their server at run time.
      test: () => process.env.NODE_ENV !== 'test',
      plugins: [
        [
          'transform-inline-environment-variables',
          { include: ['KITEGEAR_SERVER_URL'] },
        ],
      ],
    },
  ],
};
