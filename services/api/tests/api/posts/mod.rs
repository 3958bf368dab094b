mod comments;
mod feed;
mod likes;
mod visibility;
mod writing;
