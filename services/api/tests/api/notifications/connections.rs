use crewgrid_dev::network::{answer_request, connect_members, request_connection};

use crate::{connections::create_pending_request, support::*};

#[tokio::test]
async fn withdrawn_request_is_not_listed_again_after_a_request_in_the_other_direction() {
    let app = spawn_app().await;
    let (requester, addressee, request) = create_pending_request(&app).await;
    answer_request(&requester, &request, "withdraw")
        .await
        .expect_success();

    request_connection(&addressee, &requester)
        .await
        .expect_success();

    let page = addressee.get("/notifications").await.expect_success();
    assert!(page.get_items().is_empty());
}

#[tokio::test]
async fn acceptance_of_a_removed_connection_is_not_listed_again_after_a_new_request() {
    let app = spawn_app().await;
    let (requester, addressee) = (app.create_member().await, app.create_member().await);
    let connection = connect_members(&requester, &addressee).await;
    requester
        .delete(format!("/connections/{}", connection.get_str("id")))
        .await
        .expect_success();

    request_connection(&addressee, &requester)
        .await
        .expect_success();

    let page = requester.get("/notifications").await.expect_success();
    assert_eq!(page.collect_field("kind"), ["connection_requested"]);
}
