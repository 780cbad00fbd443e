export * from '../../access/authentication';
