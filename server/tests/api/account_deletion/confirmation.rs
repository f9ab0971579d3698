use super::{create_user_with_email, delete_account, list_tables_containing};
use crate::support::*;

#[sqlx::test]
async fn confirmation_is_mailed_once_to_verified_address(pool: PgPool) {
    let app = TestApp::new(pool).await;
    delete_account(&create_user_with_email(&app, true).await).await;

    app.run_jobs().await;
    app.retry_jobs().await;

    let [mail] = app.smtp_server.list_mails().try_into().unwrap();
    assert_eq!(mail.recipients, ["<departed@example.com>"]);
    assert_eq!(mail.subject, "Your Knurl account has been deleted");
}

#[sqlx::test]
async fn confirmation_is_not_mailed_to_unverified_address(pool: PgPool) {
    let app = TestApp::new(pool).await;
    delete_account(&create_user_with_email(&app, false).await).await;

    app.run_jobs().await;

    assert_eq!(app.smtp_server.list_mails().len(), 0);
}

#[sqlx::test]
async fn smtp_outage_delays_only_confirmation(pool: PgPool) {
    let app = TestApp::new(pool).await;
    delete_account(&create_user_with_email(&app, true).await).await;

    app.fail_jobs_with_smtp_outage().await;
    assert_eq!(
        list_tables_containing(&app, "departed").await,
        ["deletion_confirmations"]
    );

    app.retry_jobs().await;
    assert_eq!(app.smtp_server.list_mails().len(), 1);
}

#[sqlx::test]
async fn rejected_address_is_deleted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    delete_account(&create_user_with_email(&app, true).await).await;
    app.smtp_server.set_recipient_reply("550 No such user");

    app.run_jobs().await;

    assert_eq!(list_tables_containing(&app, "departed").await, [""; 0]);
}

#[sqlx::test]
async fn expired_address_is_deleted_during_smtp_outage(pool: PgPool) {
    let app = TestApp::new(pool).await;
    delete_account(&create_user_with_email(&app, true).await).await;
    app.fail_jobs_with_smtp_outage().await;
    app.execute_sql("update deletion_confirmations set expires_at = now()", &[])
        .await;
    app.smtp_server.set_recipient_reply("421 Unavailable");

    app.retry_jobs().await;

    assert_eq!(list_tables_containing(&app, "departed").await, [""; 0]);
}
