//! `DROP DATABASE` forces a checkpoint, which syncs the files of every database that is not being
//! dropped. Dropping finished tests' databases concurrently, in batches, leaves most unsynced.

use std::{mem, thread};

use crewgrid_dev::database::TemporaryDatabase;
use parking_lot::Mutex;

/// Each drop needs a connection, so a batch uses no more of them than one test server.
const BATCH_SIZE: usize = 16;

static DROP_QUEUE: Mutex<DropQueue> = Mutex::new(DropQueue {
    guard_count: 0,
    databases: Vec::new(),
});

struct DropQueue {
    guard_count: usize,
    databases: Vec<TemporaryDatabase>,
}

/// Queues its database when it is dropped. The last guard drops every queued database.
pub struct DatabaseGuard(Option<TemporaryDatabase>);

impl DatabaseGuard {
    pub fn new(database: TemporaryDatabase) -> Self {
        DROP_QUEUE.lock().guard_count += 1;
        Self(Some(database))
    }
}

impl Drop for DatabaseGuard {
    fn drop(&mut self) {
        let mut queue = DROP_QUEUE.lock();
        queue.guard_count -= 1;
        queue.databases.extend(self.0.take());
        if queue.guard_count > 0 && queue.databases.len() < BATCH_SIZE {
            return;
        }
        let batch = mem::take(&mut queue.databases);
        drop(queue);
        thread::scope(|scope| {
            for database in batch {
                scope.spawn(|| drop(database));
            }
        });
    }
}
