import {omitPosition} from '@domain/entries';
import type {StoredRecord} from '@domain/records';

/** With the longest note and supplier, a full chunk stays under 256 kB. */
const MAX_CHUNK_SIZE = 100;

interface Chunk {
  index: number;
  recordsById: Map<string, StoredRecord>;
}

/** Assigns records to chunks of bounded size, so that saving one record rewrites one chunk. */
export class RecordChunks {
  private readonly chunksByRecordId = new Map<string, Chunk>();
  private readonly chunksByIndex = new Map<number, Chunk>();
  private lastChunk: Chunk | null = null;

  restoreChunk(index: number, records: readonly StoredRecord[]): void {
    const chunk = this.addChunk(index);
    records.forEach(record => this.addToChunk(chunk, record));
  }

  /** Returns the index of the chunk that changed. */
  putRecord(record: StoredRecord): number {
    const chunk = this.chunksByRecordId.get(record.id) ?? this.getOpenChunk();
    this.addToChunk(chunk, record);
    return chunk.index;
  }

  /** Returns the index of the chunk that changed, if `id` was stored. */
  removeRecord(id: string): number | undefined {
    const chunk = this.chunksByRecordId.get(id);
    chunk?.recordsById.delete(id);
    this.chunksByRecordId.delete(id);
    return chunk?.index;
  }

  serializeChunk(index: number): string {
    const records = this.chunksByIndex.get(index)?.recordsById.values() ?? [];
    return JSON.stringify(Array.from(records, omitPosition));
  }

  private addToChunk(chunk: Chunk, record: StoredRecord): void {
    chunk.recordsById.set(record.id, record);
    this.chunksByRecordId.set(record.id, chunk);
  }

  private addChunk(index: number): Chunk {
    const chunk: Chunk = {index, recordsById: new Map()};
    this.chunksByIndex.set(index, chunk);
    if (!this.lastChunk || index > this.lastChunk.index) {
      this.lastChunk = chunk;
    }
    return chunk;
  }

  private getOpenChunk(): Chunk {
    const {lastChunk} = this;
    if (lastChunk && lastChunk.recordsById.size < MAX_CHUNK_SIZE) {
      return lastChunk;
    }
    return this.addChunk(lastChunk ? lastChunk.index + 1 : 0);
  }
}
