use crewgrid_dev::files::create_pdf;
use lopdf::{Document, EncryptionState, EncryptionVersion, Object, Permissions};

use crate::support::*;

const MAX_CV_BYTES: usize = 5_242_880;

async fn upload_content(content: Vec<u8>) -> ApiResponse {
    let app = spawn_app().await;
    app.create_member()
        .await
        .upload_file("cv", "cv.pdf", content)
        .await
}

fn edit_pdf(edit: impl FnOnce(&mut Document)) -> Vec<u8> {
    let mut document = Document::load_mem(&create_pdf(&["CV"])).unwrap();
    edit(&mut document);
    let mut content = Vec::new();
    document.save_to(&mut content).unwrap();
    content
}

fn create_encrypted_pdf(user_password: &str) -> Vec<u8> {
    edit_pdf(|document| {
        document.trailer.set(
            "ID",
            vec![Object::string_literal("id"), Object::string_literal("id")],
        );
        let version = EncryptionVersion::V2 {
            document,
            owner_password: "owner",
            user_password,
            key_length: 128,
            permissions: Permissions::PRINTABLE,
        };
        let encryption = EncryptionState::try_from(version).unwrap();
        document.encrypt(&encryption).unwrap();
    })
}

fn create_pdf_of_size(byte_count: usize) -> Vec<u8> {
    let mut content = edit_pdf(|document| {
        document.add_object(lopdf::Stream::new(
            lopdf::Dictionary::new(),
            vec![0; byte_count - 1000],
        ));
    });
    assert!(content.len() <= byte_count);
    content.resize(byte_count, b'\n');
    content
}

#[tokio::test]
async fn download_is_byte_identical() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let content = create_pdf(&["Eilidh Munro"]);

    let upload = owner
        .upload_file("cv", "cv.pdf", content.clone())
        .await
        .expect_success();

    assert_eq!(owner.get(upload.get_str("url")).await.bytes, content);
}

#[tokio::test]
async fn text_file_named_pdf_is_rejected() {
    assert!(
        upload_content(b"My CV".to_vec())
            .await
            .expect_field_error("file")
            .contains("not a PDF")
    );
}

#[tokio::test]
async fn pdf_signature_without_a_document_is_rejected_as_damaged() {
    assert!(
        upload_content(b"%PDF-1.4 My CV".to_vec())
            .await
            .expect_field_error("file")
            .contains("damaged")
    );
}

#[tokio::test]
async fn pdf_that_needs_a_password_is_rejected() {
    assert!(
        upload_content(create_encrypted_pdf("secret"))
            .await
            .expect_field_error("file")
            .contains("password")
    );
}

#[tokio::test]
async fn restricted_pdf_that_opens_without_a_password_is_accepted() {
    assert_eq!(upload_content(create_encrypted_pdf("")).await.status, 201);
}

#[tokio::test]
async fn pdf_at_the_size_limit_is_accepted() {
    assert_eq!(
        upload_content(create_pdf_of_size(MAX_CV_BYTES))
            .await
            .expect_success()["byteSize"],
        MAX_CV_BYTES
    );
}

#[tokio::test]
async fn pdf_one_byte_over_the_size_limit_returns_413() {
    let response = upload_content(create_pdf_of_size(MAX_CV_BYTES + 1)).await;

    assert!(
        response
            .expect_error(413, "payload_too_large")
            .contains("5 MB")
    );
}

#[tokio::test]
async fn same_content_is_saved_once_under_its_latest_name() {
    let app = spawn_app().await;
    let owner = app.create_member().await;

    for file_name in ["old.pdf", "Søren’s CV.pdf"] {
        owner
            .upload_file("cv", file_name, create_pdf(&["CV"]))
            .await
            .expect_success();
    }

    assert_eq!(
        owner.get("/me/cvs").await.body.collect_field("fileName"),
        ["Søren’s CV.pdf"]
    );
}

#[tokio::test]
async fn at_most_ten_cvs_are_saved() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    for _ in 0..10 {
        upload_cv(&owner).await;
    }

    let response = owner
        .upload_file("cv", "cv.pdf", create_pdf(&["Eleventh"]))
        .await;

    assert!(response.expect_field_error("file").contains("10 CVs"));
}

#[tokio::test]
async fn deleted_cv_leaves_the_saved_list() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let cv_url = upload_cv(&owner).await;

    owner
        .delete(cv_url.replace("/media", "/me/cvs"))
        .await
        .expect_success();

    assert!(owner.get("/me/cvs").await.body.get_items().is_empty());
}

#[tokio::test]
async fn percent_encoded_file_name_is_decoded() {
    let app = spawn_app().await;
    let owner = app.create_member().await;

    let response = owner
        .upload_file("cv", "S%C3%B8ren%20CV.pdf", create_pdf(&["CV"]))
        .await;

    assert_eq!(response.expect_success()["fileName"], "Søren CV.pdf");
}
