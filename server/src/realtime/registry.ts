import type { Connection } from './connection.ts';

/** This process's open connections, by user. */
export class ConnectionRegistry {
  private readonly connectionsByUserId = new Map<string, Connection[]>();

  addConnection(connection: Connection): void {
    const { userId } = connection.session;
    this.connectionsByUserId.set(userId, [...this.getUserConnections(userId), connection]);
    void connection.closed.then(() => this.removeConnection(connection));
  }

  getUserConnections(userId: string): Connection[] {
    return this.connectionsByUserId.get(userId) ?? [];
  }

  getAllConnections(): Connection[] {
    return [...this.connectionsByUserId.values()].flat();
  }

  private removeConnection(connection: Connection): void {
    const { userId } = connection.session;
    const remaining = this.getUserConnections(userId).filter((other) => other !== connection);
    if (remaining.length > 0) this.connectionsByUserId.set(userId, remaining);
    else this.connectionsByUserId.delete(userId);
  }
}
