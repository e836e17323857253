export * from './appearance';
export * from './dayStatusTones';
export * from './palette';
export * from './tokens';
