import {openDatabaseAsync, type SQLiteDatabase} from 'expo-sqlite';

export const openDatabase = (name: string): Promise<SQLiteDatabase> => openDatabaseAsync(name);
