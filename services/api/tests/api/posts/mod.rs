mod comments;
mod feed;
mod likes;
mod lock_order;
mod visibility;
mod writing;
