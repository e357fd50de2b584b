module.exports = {
  presets: ['babel-preset-expo'],
  // drizzle's migrator imports each .sql migration as a string.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
