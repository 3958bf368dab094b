use std::cell::RefCell;

use chrono::TimeDelta;
use crewgrid_api::features::media::DeleteUnusedMedia;
use futures_util::future::join_all;
use serde_json::json;

use super::fixtures::*;
use crate::{
    applications::fixtures::build_application_body, jobs::fixtures::create_employer, support::*,
};

const WRITER_COUNT: usize = 6;
const ACKNOWLEDGED_COUNT_BEFORE_KILL: usize = 30;

/// Repeats `write` concurrently, kills and restarts the server, and returns the acknowledged results.
async fn kill_during_writes(
    server: &mut ProductionServer,
    write: impl AsyncFn() -> String,
) -> Vec<String> {
    let results = RefCell::new(Vec::new());
    let kill_signal = tokio::sync::Notify::new();
    let writers = (0..WRITER_COUNT).map(|_| async {
        loop {
            let result = write().await;
            results.borrow_mut().push(result);
            if results.borrow().len() == ACKNOWLEDGED_COUNT_BEFORE_KILL {
                kill_signal.notify_one();
            }
        }
    });
    let kill_process = async {
        kill_signal.notified().await;
        server.process.kill().unwrap();
    };
    tokio::select! {
        _ = join_all(writers) => {}
        () = kill_process => {}
    }
    server.restart_process().await;
    results.into_inner()
}

/// Kills the server while `request` is blocked on its write to `table_name`.
async fn kill_before_write(server: &mut ProductionServer, table_name: &str, request: impl Future) {
    let lock = lock_table(&server.app, table_name).await;
    let kill_process = async {
        wait_for_blocked_writes(&server.app, 1).await;
        server.process.kill().unwrap();
    };
    tokio::select! {
        _ = request => panic!("the request did not write to {table_name}"),
        () = kill_process => {}
    }
    lock.rollback().await.unwrap();
    // This lock is granted once the killed server's transaction has ended.
    lock_table(&server.app, table_name)
        .await
        .rollback()
        .await
        .unwrap();
}

#[tokio::test]
async fn acknowledged_posts_survive_a_kill_with_their_images() {
    let mut server = ProductionServer::start().await;
    let author = server.app.create_member().await;
    let content = json!({ "imageUrls": [upload_image(&author, "post_image").await] });

    let post_ids = kill_during_writes(&mut server, async || {
        create_post(&author, content.clone()).await
    })
    .await;

    let author = create_client(&server.process.client.api_url, &author);
    let posts = collect_pages(&author, "/feed?limit=100").await;
    for post_id in post_ids {
        assert!(
            posts.iter().any(|post| post["id"] == post_id),
            "{post_id} is missing"
        );
    }
    assert!(
        posts
            .iter()
            .all(|post| post["imageUrls"] == content["imageUrls"])
    );
}

#[tokio::test]
async fn acknowledged_uploads_survive_a_kill_with_complete_files() {
    let mut server = ProductionServer::start().await;
    let owner = server.app.create_member().await;

    let acknowledged_urls =
        kill_during_writes(&mut server, async || upload_image(&owner, "avatar").await).await;

    let stored_urls: Vec<String> = sqlx::query_scalar("SELECT '/media/' || id FROM media")
        .fetch_all(&server.app.state.pool)
        .await
        .unwrap();
    assert!(
        acknowledged_urls
            .iter()
            .all(|url| stored_urls.contains(url))
    );
    for url in stored_urls {
        for path in [format!("{url}/thumbnail"), url] {
            let content = server.process.client.get(&path).await.bytes;
            assert!(
                content.ends_with(b"\xFF\xD9"),
                "{path} lacks the JPEG end marker"
            );
        }
    }
}

#[tokio::test]
async fn kill_between_a_post_and_its_images_stores_no_post() {
    let mut server = ProductionServer::start().await;
    let author = server.app.create_member().await;
    let content = json!({ "imageUrls": [upload_image(&author, "post_image").await] });

    kill_before_write(&mut server, "post_images", create_post(&author, content)).await;

    assert_eq!(server.app.count_rows("posts").await, 0);
}

#[tokio::test]
async fn kill_between_an_application_and_its_notification_stores_no_application() {
    let mut server = ProductionServer::start().await;
    let job_id = create_employer(&server.app)
        .await
        .create_job(json!({}))
        .await;
    let applicant = server.app.create_member().await;
    let body = build_application_body(&applicant).await;

    let request = applicant.post(format!("/jobs/{job_id}/applications"), body);
    kill_before_write(&mut server, "notifications", request).await;

    assert_eq!(server.app.count_rows("applications").await, 0);
}

#[tokio::test]
async fn file_of_a_killed_upload_is_deleted_after_a_day() {
    let mut server = ProductionServer::start().await;
    let owner = server.app.create_member().await;
    kill_before_write(&mut server, "media", upload_cv(&owner)).await;
    assert_eq!(server.app.count_stored_files(), 1);

    server.app.advance_clock(TimeDelta::hours(25));
    server.app.run_task(DeleteUnusedMedia {}).await;

    assert_eq!(server.app.count_stored_files(), 0);
}
