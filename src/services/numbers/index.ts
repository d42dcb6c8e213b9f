export * from './arithmetic';
export * from './entry';
export * from './exactText';
export * from './exactValue';
export * from './numberFormat';
export * from './spoken';
export * from './written';
