import type pg from 'pg';

export async function loadPlaceIndex(_pool: pg.Pool): Promise<void> {}
