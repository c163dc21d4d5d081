// Jest applies this by itself, in every test that draws the app.
export * from '../tests/support/maps';
export { default } from '../tests/support/maps';
