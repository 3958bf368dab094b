mod comments;
mod counters;
mod feed;
mod likes;
mod lock_order;
mod visibility;
mod writing;
