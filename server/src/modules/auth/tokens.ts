export * from '../../access/tokens';
